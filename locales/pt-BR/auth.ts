import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  fields: {
    name: 'Nome',
    email: 'E-mail',
    password: 'Senha',
    newPassword: 'Nova senha',
    passwordHint: 'Pelo menos {{min}} caracteres',
    code: 'Código de recuperação',
  },
  errors: {
    passwordRequired: 'Informe sua senha.',
    passwordTooShort: 'Use pelo menos {{min}} caracteres.',
    codeIncomplete: 'Informe os {{length}} dígitos do e-mail.',
  },
  slug: {
    label: 'Seu link',
    invalid: 'Use de {{min}} a {{max}} letras, números ou hífens, sem espaços nem acentos.',
    checking: 'Verificando…',
    available: 'Este link está disponível.',
    taken: 'Este link já está em uso.',
    offline: 'Conecte-se à internet para verificar este link.',
    failed: 'Não foi possível verificar este link agora.',
  },
  signIn: {
    title: 'Boas-vindas',
    subtitle: 'Seus imóveis, clientes e visitas em um só lugar.',
    forgotPassword: 'Esqueceu a senha?',
    submit: 'Entrar',
    signUp: 'Cadastre-se',
  },
  signUp: {
    title: 'Crie sua conta',
    subtitle: 'Tenha seu próprio minissite para enviar aos clientes.',
    submit: 'Criar conta',
  },
  recovery: {
    title: 'Recuperar senha',
    subtitle: 'Informe seu e-mail e enviaremos um código para criar uma nova senha.',
    submit: 'Enviar código',
    hasCode: 'Já tenho um código',
    sent: 'Se a conta existir, uma mensagem foi enviada.',
  },
  reset: {
    title: 'Confira seu e-mail',
    subtitle:
      'Informe o código de {{length}} dígitos enviado para {{email}} e escolha uma nova senha.',
    submit: 'Alterar senha',
    resend: 'Enviar novo código',
    resent: 'Novo código solicitado',
    done: 'Senha alterada',
  },
  expired: {
    message: 'Sua sessão terminou. Entre de novo para continuar.',
    unsynced_one:
      'Sua sessão terminou. Entre de novo para sincronizar {{count}} alteração salva neste celular.',
    unsynced_other:
      'Sua sessão terminou. Entre de novo para sincronizar {{count}} alterações salvas neste celular.',
    signOut: 'Prefiro sair',
  },
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Seus dados serão removidos deste celular. Tudo o que foi sincronizado continua na sua conta.',
    unsynced_one: '{{count}} alteração não foi sincronizada e será perdida.',
    unsynced_other: '{{count}} alterações não foram sincronizadas e serão perdidas.',
  },
};
