import { act, renderHook } from '@testing-library/react-native';
import { useOverlayStore } from '../components/common/overlayStore';
import { useLocationAccess } from './useUserLocation';

const mockPlatform = {
  locationProvider: { requestPermission: async () => 'blocked' },
  links: { openSystemSettings: jest.fn() },
};
jest.mock('../platform', () => ({ usePlatform: () => mockPlatform }));
jest.mock('../api/account', () => ({
  useHasConsent: () => true,
  useSetConsent: jest.fn(),
}));

it('offers the system settings when a request is blocked', async () => {
  const { result } = renderHook(useLocationAccess);
  await act(() => result.current.turnOnLocation());
  useOverlayStore.getState().toast?.action?.onPress();
  expect(mockPlatform.links.openSystemSettings).toHaveBeenCalledTimes(1);
});
