import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  createLineSchema,
  equipmentSchema,
  idParamsSchema,
  idSchema,
  phoneSchema,
  plateSchema,
} from './primitives';

/** The most drivers, and the most trucks, in one roster. */
export const MAX_ROSTER_SIZE = 500;

const driverNameSchema = createLineSchema(100);

export const rosterDriverSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
});
export type RosterDriver = z.infer<typeof rosterDriverSchema>;

export const rosterTruckSchema = z.object({
  id: idSchema,
  plate: z.string(),
  equipment: equipmentSchema,
  /** The usual driver. */
  driverName: z.string().nullable(),
});
export type RosterTruck = z.infer<typeof rosterTruckSchema>;

export const rosterSchema = z.object({
  drivers: z.array(rosterDriverSchema),
  trucks: z.array(rosterTruckSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const rosterDriverInputSchema = z.object({
  name: driverNameSchema.min(1, 'required'),
  phone: z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(phoneSchema.nullable()),
});
export type RosterDriverInput = z.output<typeof rosterDriverInputSchema>;

export const rosterTruckInputSchema = z.object({
  plate: plateSchema,
  equipment: equipmentSchema,
  /** The usual driver. A name that is not in the roster is added to it. */
  driverName: driverNameSchema.nullish(),
});
export type RosterTruckInput = z.output<typeof rosterTruckInputSchema>;

export const fleetEndpoints = {
  getRoster: defineEndpoint({
    method: 'get',
    path: '/fleet',
    summary: "Get the dispatcher's drivers and trucks",
    access: 'dispatcher',
    response: rosterSchema,
  }),
  createRosterDriver: defineEndpoint({
    method: 'post',
    path: '/fleet/drivers',
    summary: 'Add a driver to the roster',
    access: 'dispatcher',
    body: rosterDriverInputSchema,
    response: rosterDriverSchema,
    status: 201,
  }),
  updateRosterDriver: defineEndpoint({
    method: 'put',
    path: '/fleet/drivers/:id',
    summary: "Replace a driver's name and phone number",
    access: 'dispatcher',
    params: idParamsSchema,
    body: rosterDriverInputSchema,
    response: rosterDriverSchema,
  }),
  deleteRosterDriver: defineEndpoint({
    method: 'delete',
    path: '/fleet/drivers/:id',
    summary: 'Remove a driver from the roster; trucks and bookings stay',
    access: 'dispatcher',
    params: idParamsSchema,
  }),
  createRosterTruck: defineEndpoint({
    method: 'post',
    path: '/fleet/trucks',
    summary: 'Add a truck to the roster',
    access: 'dispatcher',
    body: rosterTruckInputSchema,
    response: rosterTruckSchema,
    status: 201,
  }),
  updateRosterTruck: defineEndpoint({
    method: 'put',
    path: '/fleet/trucks/:id',
    summary: "Replace a truck's plate, equipment and usual driver",
    access: 'dispatcher',
    params: idParamsSchema,
    body: rosterTruckInputSchema,
    response: rosterTruckSchema,
  }),
  deleteRosterTruck: defineEndpoint({
    method: 'delete',
    path: '/fleet/trucks/:id',
    summary: 'Remove a truck from the roster; bookings stay',
    access: 'dispatcher',
    params: idParamsSchema,
  }),
};
