import fc from 'fast-check';
import { cameraArbitrary } from '../../../test/map/mapFixtures';
import { getDistanceM } from '../geo/measure';
import { unprojectPoint } from './camera/mercator';
import { toWorldCamera, toWorldPoint } from './camera/worldCamera';
import { getScaleBar, MAX_SCALE_BAR_WIDTH } from './scaleBar';

describe('getScaleBar', () => {
  it('spans the distance on its label to within 2 %', () => {
    fc.assert(
      fc.property(cameraArbitrary, (camera) => {
        const { width, label } = getScaleBar(camera);
        const barEnd = unprojectPoint(toWorldPoint(toWorldCamera(camera), { x: width, y: 0 }));
        const labelledM = parseFloat(label) * (label.endsWith('km') ? 1000 : 1);

        expect(Math.abs(getDistanceM(camera.center, barEnd) / labelledM - 1)).toBeLessThan(0.02);
      }),
    );
  });

  it('shows a round distance within the maximum width', () => {
    fc.assert(
      fc.property(cameraArbitrary, (camera) => {
        const { width, label } = getScaleBar(camera);

        expect(label).toMatch(/^[125]0* k?m$/);
        expect(width).toBeLessThanOrEqual(MAX_SCALE_BAR_WIDTH);
      }),
    );
  });
});
