import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  title: 'Plan',
  tier: {
    free: 'Gratis',
    premium: 'Premium',
  },
  tierTitle: {
    free: 'Plan gratis',
    premium: 'Plan Premium',
  },
  currentPlan: 'Tu plan actual',
  activeUntil: 'Activo hasta el {{date}}',
  usage: {
    properties: 'Propiedades',
    photos: 'Fotos por propiedad',
    amount: '{{used}} de {{limit}}',
  },
  benefits: {
    properties: 'Hasta {{limit}} propiedades',
    photos: 'Hasta {{limit}} fotos por propiedad',
  },
  offerPrice_one: '{{price}} por {{count}} mes',
  offerPrice_other: '{{price}} por {{count}} meses',
  noOffers: 'Premium no está a la venta por ahora.',
  upgrade: 'Mejorar plan',
  renew: 'Renovar',
  manage: 'Gestionar suscripción',
  restore: 'Restaurar compra',
  purchase: {
    confirmed: 'Gracias por elegir Premium',
    requested: 'Mejora solicitada',
    pending:
      'Tu solicitud está pendiente. Enviaremos la factura a {{email}} y actualizaremos tu plan tras el pago.',
  },
  restored: {
    free: 'Actualizado: tienes el plan gratis',
    premium: 'Actualizado: tienes Premium',
  },
  billingMail: {
    subject: 'Mi suscripción de Doorfolio',
    noMailApp: 'No se encontró una app de correo. Escribe a {{billingEmail}}.',
  },
  terms: 'Condiciones del contrato',
  termsTitle: {
    free: 'Condiciones del plan gratis',
    premium: 'Condiciones del plan Premium',
  },
  limitDialog: {
    title: 'Límite del plan alcanzado',
    dismiss: 'Ahora no',
    viewPlan: 'Ver plan',
  },
};
