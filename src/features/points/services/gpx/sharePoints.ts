import type { Services } from '../../../../shared/services/services';
import { getSwissDate } from '../../../../shared/time/swissTime';
import type { UserPoint } from '../pointSchema';
import { writeGpxTexts } from './writeGpx';

/** Opens the share sheet once per GPX file, and returns the number of files. */
export async function sharePoints(
  {
    clock,
    gpxExchange,
    yieldToEventLoop,
  }: Pick<Services, 'clock' | 'gpxExchange' | 'yieldToEventLoop'>,
  points: readonly UserPoint[],
): Promise<number> {
  const texts = await writeGpxTexts(points, yieldToEventLoop);
  const date = getSwissDate(clock.getTimeMs());
  for (const [textIndex, text] of texts.entries()) {
    const suffix = texts.length > 1 ? `-${textIndex + 1}-of-${texts.length}` : '';
    await gpxExchange.shareFile({ name: `seelotse-${date}${suffix}.gpx`, text });
  }
  return texts.length;
}
