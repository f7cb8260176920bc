import { routes } from './routes';
import { isShareUrl } from './shareUrl';

/**
 * Maps the system URL `path` to a route, or to null to stay on the current screen. A share's files
 * arrive through `ShareReceiver`, so its URL navigates only at launch, when `initial` is true.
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
