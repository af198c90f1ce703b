import type { SimulatedDevice } from '../simulatedDevice';

export function DrivingControls(_props: { device: SimulatedDevice }): null {
  return null;
}
