import type { chart as english } from '../en/chart';

export const chart: typeof english = {
  outline: 'Eingebaute Karte',
  scale: 'Massstab: {{distance}}',
  vessel: 'Deine Position',
  staleVessel: 'Deine letzte bekannte Position',
  anchor: 'Ankerposition',
};
