import { Notice } from '../../../shared/components/Notice';
import { useWatchNotices } from '../hooks/useWatchNotices';

export function WatchNotices() {
  return useWatchNotices().map((notice) => <Notice key={notice.title} {...notice} />);
}
