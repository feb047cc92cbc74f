import type { Roster } from '@/contract/fleet';
import { createId } from '../ids';

export const ROSTER: Roster = {
  drivers: [
    { id: createId(8101), name: 'Dara Sok', phone: null },
    { id: createId(8102), name: 'José Peña', phone: '+13105550123' },
  ],
  trucks: [
    { id: createId(8111), plate: '9G41027', equipment: 'chassis40', driverName: 'José Peña' },
    { id: createId(8112), plate: '9G41028', equipment: 'chassis40', driverName: null },
    { id: createId(8113), plate: 'YP30871', equipment: 'reefer53', driverName: 'Dara Sok' },
  ],
};

const echoBody = ({ params, body }) => ({ id: params.id ?? createId(8120), ...body });

export const fleetReplies = {
  getRoster: ROSTER,
  createRosterDriver: echoBody,
  updateRosterDriver: echoBody,
  createRosterTruck: echoBody,
  updateRosterTruck: echoBody,
};
