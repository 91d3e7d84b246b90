import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  fields: {
    name: 'Nombre',
    email: 'Correo electrónico',
    password: 'Contraseña',
    newPassword: 'Nueva contraseña',
    passwordHint: 'Al menos {{min}} caracteres',
    code: 'Código de recuperación',
  },
  errors: {
    passwordRequired: 'Escribe tu contraseña.',
    passwordTooShort: 'Usa al menos {{min}} caracteres.',
    codeIncomplete: 'Escribe los {{length}} dígitos del correo.',
  },
  slug: {
    label: 'Tu enlace',
    invalid: 'Usa de {{min}} a {{max}} letras, números o guiones, sin espacios ni tildes.',
    checking: 'Comprobando…',
    available: 'Este enlace está disponible.',
    taken: 'Este enlace ya está en uso.',
    offline: 'Conéctate a internet para comprobar este enlace.',
    failed: 'No pudimos comprobar este enlace ahora.',
  },
  signIn: {
    title: 'Te damos la bienvenida',
    subtitle: 'Tus propiedades, clientes y visitas en un solo lugar.',
    forgotPassword: '¿Olvidaste tu contraseña?',
    submit: 'Iniciar sesión',
    signUp: 'Regístrate',
  },
  signUp: {
    title: 'Crea tu cuenta',
    subtitle: 'Ten tu propio minisitio para enviar a tus clientes.',
    submit: 'Crear cuenta',
  },
  recovery: {
    title: 'Recuperar contraseña',
    subtitle: 'Escribe tu correo y te enviaremos un código para crear una nueva contraseña.',
    submit: 'Enviar código',
    hasCode: 'Ya tengo un código',
    sent: 'Si la cuenta existe, se envió un mensaje.',
  },
  reset: {
    title: 'Revisa tu correo',
    subtitle:
      'Escribe el código de {{length}} dígitos enviado a {{email}} y elige una nueva contraseña.',
    submit: 'Cambiar contraseña',
    resend: 'Enviar otro código',
    resent: 'Nuevo código solicitado',
    done: 'Contraseña cambiada',
  },
  expired: {
    message: 'Tu sesión terminó. Inicia sesión de nuevo para continuar.',
    unsynced_one:
      'Tu sesión terminó. Inicia sesión de nuevo para sincronizar {{count}} cambio guardado en este teléfono.',
    unsynced_other:
      'Tu sesión terminó. Inicia sesión de nuevo para sincronizar {{count}} cambios guardados en este teléfono.',
    signOut: 'Prefiero cerrar sesión',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus datos se borrarán de este teléfono. Todo lo sincronizado seguirá en tu cuenta.',
    unsynced_one: '{{count}} cambio no se ha sincronizado y se perderá.',
    unsynced_other: '{{count}} cambios no se han sincronizado y se perderán.',
  },
};
