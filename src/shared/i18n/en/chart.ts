export const chart = {
  outline: 'Built-in chart',
  scale: 'Scale: {{distance}}',
  vessel: 'Your position',
  staleVessel: 'Your last known position',
  anchor: 'Anchor position',
};
