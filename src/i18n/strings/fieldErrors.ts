import { CODE_LENGTH, PASSWORD_LENGTH } from '@/contract/auth';
import type { FieldErrorCode } from '@/contract/errors';
import { REASON_LENGTH } from '@/contract/primitives';
import { MAX_OCCURRENCES } from '@/contract/rules/series';
import { MAX_ADVANCE_DAYS, MAX_STAY_DAYS } from '@/contract/rules/stay';
import { MAX_NOTICE_DAYS } from '@/contract/terminals';
import type { Translation } from '../defineStrings';

export const fieldErrors: Record<FieldErrorCode, Translation> = {
  // General
  required: { en: 'This is required.', es: 'Este dato es obligatorio.' },
  invalid: { en: "This doesn't look right.", es: 'Este dato no es válido.' },
  too_short: { en: 'This is too short.', es: 'Es demasiado corto.' },
  too_long: { en: 'This is too long.', es: 'Es demasiado largo.' },
  too_small: { en: 'This is below the minimum.', es: 'Está por debajo del mínimo.' },
  too_large: { en: 'This is above the maximum.', es: 'Supera el máximo.' },

  // Accounts
  invalid_email: {
    en: 'Enter an e-mail address like name@company.com.',
    es: 'Escribe un correo como nombre@empresa.com.',
  },
  invalid_phone: {
    en: 'Enter a phone number with its area code.',
    es: 'Escribe un teléfono con su código de área.',
  },
  invalid_plate: { en: 'Use 2 to 8 letters or digits.', es: 'Usa de 2 a 8 letras o dígitos.' },
  code_length: {
    en: `Enter the ${CODE_LENGTH}-digit code.`,
    es: `Escribe el código de ${CODE_LENGTH} dígitos.`,
  },
  incorrect_code: {
    en: 'This code is wrong or has expired.',
    es: 'El código es incorrecto o ya venció.',
  },
  password_length: {
    en: `Use at least ${PASSWORD_LENGTH.min} characters.`,
    es: `Usa al menos ${PASSWORD_LENGTH.min} caracteres.`,
  },
  incorrect_password: { en: "This password isn't right.", es: 'La contraseña es incorrecta.' },
  read_only: { en: "This can't be changed here.", es: 'Esto no se puede cambiar aquí.' },

  // Stays
  invalid_instant: { en: 'Choose a date and a time.', es: 'Elige una fecha y una hora.' },
  invalid_date: { en: 'Choose a valid date.', es: 'Elige una fecha válida.' },
  start_in_past: { en: 'This start time has passed.', es: 'Esta hora de inicio ya pasó.' },
  start_too_far: {
    en: `You can book up to ${MAX_ADVANCE_DAYS} days ahead.`,
    es: `Puedes reservar con hasta ${MAX_ADVANCE_DAYS} días de anticipación.`,
  },
  stay_too_short: { en: 'A stay lasts at least 1 hour.', es: 'La estancia mínima es de 1 hora.' },
  stay_too_long: {
    en: `A stay lasts at most ${MAX_STAY_DAYS} days.`,
    es: `La estancia máxima es de ${MAX_STAY_DAYS} días.`,
  },
  end_not_later: { en: 'Choose a later end.', es: 'Elige un final posterior.' },
  until_before_start: {
    en: "The last date can't be before the first.",
    es: 'La última fecha no puede ser anterior a la primera.',
  },
  too_many_occurrences: {
    en: `A series has at most ${MAX_OCCURRENCES} stays.`,
    es: `Una serie tiene como máximo ${MAX_OCCURRENCES} estancias.`,
  },
  occurrences_overlap: {
    en: 'Each stay must end before the next one starts.',
    es: 'Cada estancia debe terminar antes de la siguiente.',
  },
  equipment_not_supported: {
    en: "This zone doesn't take this equipment.",
    es: 'Esta zona no admite este equipo.',
  },
  power_not_supported: {
    en: "This zone doesn't have this power type.",
    es: 'Esta zona no tiene este tipo de toma.',
  },
  duplicate_plate: {
    en: 'This plate is already on the list.',
    es: 'Esta placa ya está en la lista.',
  },
  reason_length: {
    en: `Write ${REASON_LENGTH.min} to ${REASON_LENGTH.max} characters.`,
    es: `Escribe de ${REASON_LENGTH.min} a ${REASON_LENGTH.max} caracteres.`,
  },

  // Zones
  invalid_amount: {
    en: 'Enter dollars, such as 5 or 5.50.',
    es: 'Escribe dólares, como 5 o 5.50.',
  },
  invalid_integer: { en: 'Enter a whole number.', es: 'Escribe un número entero.' },
  invalid_polygon: {
    en: 'The outline needs at least 3 corners.',
    es: 'El contorno necesita al menos 3 esquinas.',
  },

  // Fleet
  plate_in_roster: {
    en: 'This truck is already on your roster.',
    es: 'Este camión ya está en tu lista.',
  },
  driver_in_roster: {
    en: 'This driver is already on your roster.',
    es: 'Este conductor ya está en tu lista.',
  },

  // Terminals
  invalid_coordinates: {
    en: 'Enter latitude and longitude, such as 33.74, -118.26.',
    es: 'Escribe latitud y longitud, por ejemplo 33.74, -118.26.',
  },
  terminal_exists: {
    en: 'Another terminal already uses this.',
    es: 'Otra terminal ya usa este dato.',
  },
  thresholds_out_of_order: {
    en: 'The severe limit must be above the busy limit.',
    es: 'El límite de demora grave debe superar al de congestión.',
  },
  notice_expiry_out_of_range: {
    en: `Choose a time within the next ${MAX_NOTICE_DAYS} days.`,
    es: `Elige una hora dentro de los próximos ${MAX_NOTICE_DAYS} días.`,
  },

  // Payments
  invalid_card_number: { en: 'Check the card number.', es: 'Revisa el número de tarjeta.' },
  invalid_expiry: { en: 'Enter the date as MM/YY.', es: 'Escribe la fecha como MM/AA.' },
  card_expired: { en: 'This card has expired.', es: 'Esta tarjeta está vencida.' },
  invalid_cvc: { en: 'Enter 3 or 4 digits.', es: 'Escribe 3 o 4 dígitos.' },
  invalid_routing_number: {
    en: 'Check the 9-digit routing number.',
    es: 'Revisa el número de ruta de 9 dígitos.',
  },
  invalid_account_number: { en: 'Enter 4 to 17 digits.', es: 'Escribe de 4 a 17 dígitos.' },
  consent_required: {
    en: 'Authorize the debit to continue.',
    es: 'Autoriza el débito para continuar.',
  },
};
