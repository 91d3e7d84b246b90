import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  link: {
    title: 'Tu minisitio',
    shareMessage: 'Mira mis propiedades:',
  },
  missingPhone: {
    message: 'Tus clientes necesitan tu teléfono para llamarte o escribirte desde tu minisitio.',
    action: 'Agregar teléfono',
  },
  photo: {
    title: 'Foto de perfil',
    change: 'Cambiar foto de perfil',
    camera: 'Cámara',
    gallery: 'Galería',
    updated: 'Foto actualizada',
    failed: 'No se subió la foto. {{reason}}',
  },
  form: {
    title: 'Editar perfil',
    publicSection: 'Lo que ven tus clientes',
    bio: 'Presentación',
    bioPlaceholder: 'Dónde trabajas y cómo ayudas a tus clientes',
    phone: 'Teléfono de contacto',
    phoneHint: 'Se usa en los botones de WhatsApp y Llamar.',
    licenceNumber: 'Matrícula',
    licenceNumberHint: 'Aparece en tus páginas y folletos.',
    regionSection: 'Idioma y región',
    language: 'Idioma',
    languageHint: 'Para la app y tu minisitio.',
    country: 'País',
    currency: 'Moneda',
    currencyHint:
      'Para nuevas propiedades y presupuestos de clientes. Los montos nunca se convierten.',
    timeZone: 'Zona horaria',
    timeZoneHint: 'Las estadísticas cuentan los días en esta zona.',
    saved: 'Perfil guardado',
  },
  slugWarning: {
    title: '¿Cambiar tu enlace?',
    message:
      'Los enlaces de perfil y de propiedades que ya compartiste dejarán de funcionar, incluidos los códigos QR de folletos impresos.',
    confirm: 'Cambiar enlace',
  },
  style: {
    title: 'Estilo del minisitio',
    primary: 'Color principal',
    accent: 'Color de acento',
    background: 'Fondo',
    light: 'Claro',
    dark: 'Oscuro',
    colorInvalid: 'Escribe el color como #RRGGBB, por ejemplo #1E6B52.',
    lowContrast:
      'Contraste bajo: el texto blanco se lee mal sobre este color, así que tus botones usarán texto oscuro.',
    saved: 'Estilo guardado',
    preview: {
      label: 'Vista previa de tu minisitio',
      noProperty: 'Tus propiedades aparecen aquí',
    },
    swatches: {
      blue: 'Azul',
      navy: 'Azul marino',
      green: 'Verde',
      terracotta: 'Terracota',
      wine: 'Vino',
      purple: 'Morado',
      mint: 'Menta',
      sky: 'Celeste',
      gold: 'Dorado',
      coral: 'Coral',
      pink: 'Rosa',
      sand: 'Arena',
    },
  },
};
