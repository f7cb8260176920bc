import { routes } from './routes';
import { isShareUrl } from './shareUrl';

/**
 * Maps a URL from the system to a route, or to null to stay on the current screen. The files of a
 * share arrive through `ShareReceiver`, so its URL must not navigate away from an open draft.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isShareUrl(path)) return path;
  return initial ? routes.library : null;
}
