import { z } from 'zod';
import { fleetTruckSchema, referenceSchema } from '@/contract/checkout';
import { equipmentSchema, plateSchema, powerSchema } from '@/contract/primitives';
import type { FleetTruck } from '@/src/features/fleet';
import { useDefaultPlate } from '@/src/hooks/useDefaultPlate';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { StackParams } from '@/src/navigation/routes';

export const TRUCK_MODES = ['single', 'fleet'] as const;

const truckInputSchema = z.object({
  plate: plateSchema.optional(),
  reference: referenceSchema.optional(),
  trucks: z.array(fleetTruckSchema).min(1, 'required').optional(),
  equipment: equipmentSchema,
  power: powerSchema,
});

/** Only the fields of the chosen `mode` are validated and sent. */
const truckFormSchema = truckInputSchema
  .extend({
    mode: z.enum(TRUCK_MODES),
    plate: z.string(),
    reference: z.string(),
    trucks: z.array(z.custom<FleetTruck>()),
  })
  .transform(({ mode, plate, reference, trucks, ...needs }): z.input<typeof truckInputSchema> =>
    mode === 'fleet' ? { ...needs, trucks } : { ...needs, plate, reference },
  )
  .pipe(truckInputSchema);

export type TruckInput = z.output<typeof truckFormSchema>;

export function useTruckForm(
  params: StackParams['Checkout'],
  onSubmit: (input: TruckInput) => Promise<void>,
) {
  const defaultPlate = useDefaultPlate();
  const { equipment, power, plate = defaultPlate } = params;
  return useZodForm(truckFormSchema, {
    defaultValues: { mode: 'single', plate, reference: '', equipment, power, trucks: [] },
    onSubmit,
  });
}
