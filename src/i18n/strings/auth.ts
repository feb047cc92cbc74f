import { CODE_LENGTH, CODE_LIFETIME_MINUTES, PASSWORD_LENGTH } from '@/contract/auth';
import type { Role } from '@/contract/users';
import { defineStrings, type Translation } from '../defineStrings';

export const auth = defineStrings({
  fields: {
    email: { en: 'E-mail', es: 'Correo electrónico' },
    password: { en: 'Password', es: 'Contraseña' },
    newPassword: { en: 'New password', es: 'Contraseña nueva' },
    newPasswordHint: {
      en: `At least ${PASSWORD_LENGTH.min} characters. Your other devices will be signed out.`,
      es: `Al menos ${PASSWORD_LENGTH.min} caracteres. Se cerrará la sesión en tus otros dispositivos.`,
    },
    name: { en: 'Full name', es: 'Nombre completo' },
    phone: { en: 'Phone', es: 'Teléfono' },
    phoneHint: {
      en: 'Outside the US and Canada, start with + and the country code.',
      es: 'Fuera de EE. UU. y Canadá, empieza con + y el código del país.',
    },
    company: { en: 'Company', es: 'Empresa' },
    companyHint: {
      en: 'If you work for yourself, use your own name.',
      es: 'Si trabajas por tu cuenta, escribe tu nombre.',
    },
    plate: { en: 'Truck plate (optional)', es: 'Placa del camión (opcional)' },
  },
  roles: {
    driver: { en: 'Driver', es: 'Conductor' },
    dispatcher: { en: 'Dispatcher', es: 'Despachador' },
    staff: { en: 'Port staff', es: 'Personal del puerto' },
  } satisfies Record<Role, Translation>,
  signIn: {
    heading: { en: 'Book truck parking at the port', es: 'Reserva espacio para tu camión' },
    message: {
      en: 'Your account keeps your bookings, receipts and waitlist offers.',
      es: 'Tu cuenta guarda tus reservas, recibos y ofertas de la lista de espera.',
    },
    forgotPassword: { en: 'Forgot password?', es: '¿Olvidaste tu contraseña?' },
    useCode: { en: 'Send me a code instead', es: 'Mejor envíame un código' },
    noAccount: { en: 'New to Drayside?', es: '¿Primera vez en Drayside?' },
  },
  signUp: {
    title: { en: 'Create account', es: 'Crear cuenta' },
    role: { en: 'I am a', es: 'Soy' },
    emailHint: {
      en: "We'll send a code to confirm it.",
      es: 'Te enviaremos un código para confirmarlo.',
    },
    password: { en: 'Password (optional)', es: 'Contraseña (opcional)' },
    passwordHint: {
      en: `At least ${PASSWORD_LENGTH.min} characters. Without one, you sign in with a code by e-mail.`,
      es: `Al menos ${PASSWORD_LENGTH.min} caracteres. Sin contraseña, entras con un código por correo.`,
    },
    continue: { en: 'Continue', es: 'Continuar' },
    created: { en: 'Your account is ready.', es: 'Tu cuenta está lista.' },
    existsTitle: { en: 'You already have an account', es: 'Ya tienes una cuenta' },
    existsMessage: {
      en: 'Sign in to {{email}}? Its details and password stay as they are.',
      es: '¿Quieres entrar con {{email}}? Sus datos y su contraseña no cambiarán.',
    },
    offerTitle: { en: 'No account yet', es: 'Aún no tienes cuenta' },
    offerMessage: {
      en: 'No account uses {{email}}. Create one, or go back and try another address.',
      es: 'Ninguna cuenta usa {{email}}. Crea una, o regresa y prueba con otro correo.',
    },
  },
  reset: {
    title: { en: 'Reset password', es: 'Restablecer contraseña' },
    message: {
      en: "Enter your account's e-mail address. We'll send a code that lets you choose a new password.",
      es: 'Escribe el correo de tu cuenta. Te enviaremos un código para que elijas una contraseña nueva.',
    },
    submit: { en: 'Save and sign in', es: 'Guardar e iniciar sesión' },
  },
  passwordSaved: { en: 'Password saved.', es: 'Contraseña guardada.' },
  code: {
    send: { en: 'Send code', es: 'Enviar código' },
    heading: { en: 'Check your e-mail', es: 'Revisa tu correo' },
    message: {
      en: `We sent a ${CODE_LENGTH}-digit code to {{email}}.`,
      es: `Enviamos un código de ${CODE_LENGTH} dígitos a {{email}}.`,
    },
    label: { en: 'Code', es: 'Código' },
    hint: {
      en: `It works for ${CODE_LIFETIME_MINUTES} minutes. If you don't see it, look in your spam folder.`,
      es: `Sirve por ${CODE_LIFETIME_MINUTES} minutos. Si no lo ves, busca en el correo no deseado.`,
    },
    resend: { en: 'Send a new code', es: 'Enviar otro código' },
    resendIn: { en: 'Send a new code in {{countdown}}', es: 'Enviar otro código en {{countdown}}' },
    resent: {
      en: 'New code sent. The last one no longer works.',
      es: 'Enviamos otro código. El anterior ya no sirve.',
    },
  },
});
