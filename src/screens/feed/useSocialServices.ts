import { useLiveCommunities } from '../../api/communities';
import { useLiveNotifications } from '../../api/notifications';
import { useSocketConnection } from '../../api/socket';
import { useSignOutCleanup } from '../../auth/session';
import { useAccount } from '../../auth/sessionStore';
import { deleteUserMediaFiles } from '../../offline/mediaFiles';
import { usePlatform } from '../../platform';

export function useSocialServices(): void {
  const { fileStore } = usePlatform();
  const { id: userId } = useAccount();
  useSocketConnection();
  useLiveNotifications();
  useLiveCommunities();
  useSignOutCleanup(() => deleteUserMediaFiles(fileStore, userId));
}
