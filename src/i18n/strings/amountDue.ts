import { defineStrings } from '../defineStrings';

export const amountDue = defineStrings({
  title: { en: 'Payment needed', es: 'Pago pendiente' },
  stays: { en: 'Stays', es: 'Estancias' },
  debt: {
    intro: {
      en: 'Your bank returned the debit. This pays everything that is owed on the order.',
      es: 'Tu banco devolvió el débito. Con esto pagas todo lo pendiente del pedido.',
    },
    submit: { en: 'Pay {{amount}}', es: 'Pagar {{amount}}' },
    done: { en: 'Payment sent. Thank you.', es: 'Pago enviado. Gracias.' },
  },
  request: {
    intro: {
      en: 'The charge for this request failed. Choose another method, and the port can approve it.',
      es: 'Falló el cobro de esta solicitud. Elige otro método para que el puerto pueda aprobarla.',
    },
    submit: { en: 'Authorize {{amount}}', es: 'Autorizar {{amount}}' },
    done: { en: 'Payment method changed.', es: 'Método de pago cambiado.' },
  },
});
