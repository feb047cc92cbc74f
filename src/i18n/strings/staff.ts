import type { StaffActionKind } from '@/contract/staffActions';
import { defineStrings, type Translation } from '../defineStrings';

export const staff = defineStrings({
  members: {
    title: { en: 'Staff members', es: 'Personal' },
    empty: { en: 'No staff members', es: 'No hay personal' },
    onlyMember: {
      en: 'You are the only staff member. Appoint a second one, so that requests get answered while you are away.',
      es: 'Eres el único miembro del personal. Nombra a otro para que alguien atienda las solicitudes cuando no estés.',
    },
    you: { en: '{{name}} (you)', es: '{{name}} (tú)' },
    appoint: { en: 'Appoint a staff member', es: 'Nombrar a alguien' },
    appointMessage: {
      en: 'Staff decide requests, run the gate, refund bookings, edit zones and terminals, and appoint or remove other staff.',
      es: 'El personal decide solicitudes, controla el acceso, reembolsa reservas, edita zonas y terminales, y nombra o quita a otros miembros.',
    },
    emailHint: {
      en: 'They need a Drayside account first, and will have to sign in again.',
      es: 'Primero necesita una cuenta de Drayside, y tendrá que volver a iniciar sesión.',
    },
    appointSubmit: { en: 'Appoint', es: 'Nombrar' },
    appointed: { en: '{{name}} is now staff.', es: '{{name}} ya es parte del personal.' },
    removeLabel: { en: 'Remove {{name}}', es: 'Quitar a {{name}}' },
    removeTitle: { en: 'Remove from staff?', es: '¿Quitar del personal?' },
    removeMessage: {
      en: '{{name}} is signed out at once and loses the staff tools. Their account stays.',
      es: 'Se cerrará la sesión de {{name}} y perderá las herramientas del personal. Su cuenta se conserva.',
    },
    removeSelfMessage: {
      en: 'You will be signed out and lose the staff tools. Only another staff member can appoint you again.',
      es: 'Se cerrará tu sesión y perderás las herramientas del personal. Solo otro miembro podrá volver a nombrarte.',
    },
    removed: { en: '{{name}} is no longer staff.', es: '{{name}} ya no es parte del personal.' },
  },
  log: {
    title: { en: 'Action log', es: 'Registro de acciones' },
    empty: { en: 'No staff actions yet', es: 'Aún no hay acciones del personal' },
    emptyDescription: {
      en: 'Decisions, gate moves and edits show here, with who made them and when.',
      es: 'Aquí verás las decisiones, entradas, salidas y cambios, con quién los hizo y cuándo.',
    },
    operator: { en: 'Server operator', es: 'Operador del servidor' },
  },
  actions: {
    request_approved: { en: 'Request approved', es: 'Solicitud aprobada' },
    request_rejected: { en: 'Request rejected', es: 'Solicitud rechazada' },
    booking_cancelled: { en: 'Booking cancelled', es: 'Reserva cancelada' },
    checked_in: { en: 'Truck checked in', es: 'Entrada registrada' },
    checked_out: { en: 'Truck checked out', es: 'Salida registrada' },
    zone_created: { en: 'Zone created', es: 'Zona creada' },
    zone_updated: { en: 'Zone edited', es: 'Zona editada' },
    zone_retired: { en: 'Zone retired', es: 'Zona retirada' },
    closure_created: { en: 'Spaces closed', es: 'Espacios cerrados' },
    closure_lifted: { en: 'Spaces reopened', es: 'Espacios reabiertos' },
    terminal_created: { en: 'Terminal created', es: 'Terminal creada' },
    terminal_updated: { en: 'Terminal edited', es: 'Terminal editada' },
    terminal_notice_posted: { en: 'Terminal notice posted', es: 'Aviso de terminal publicado' },
    terminal_notice_cleared: { en: 'Terminal notice removed', es: 'Aviso de terminal retirado' },
    staff_appointed: { en: 'Appointed to staff', es: 'Alta en el personal' },
    staff_removed: { en: 'Removed from staff', es: 'Baja del personal' },
  } satisfies Record<StaffActionKind, Translation>,
});
