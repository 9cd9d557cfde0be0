import type { CheckIn } from './checkIn';

/** Returns the mean of the morning, afternoon and evening ratings. */
export function computeAverageEnergy(checkIn: CheckIn): number {
  return (checkIn.energyMorning + checkIn.energyAfternoon + checkIn.energyEvening) / 3;
}
