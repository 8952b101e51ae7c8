import { renderHook, waitFor } from '@testing-library/react-native';

import { ImportsProvider, useImportJob, useImports } from '../../contexts/ImportsContext';
import { PhotosProvider, usePhoto } from '../../contexts/PhotosContext';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { createTestServices } from '../support/createTestServices';
import { connectAndSync } from '../support/library';

let mockIsAwake = false;

jest.mock('expo-keep-awake', () => {
  const { useEffect } = require('react');
  function useKeepAwake() {
    useEffect(() => {
      mockIsAwake = true;
      return () => {
        mockIsAwake = false;
      };
    }, []);
  }
  return { useKeepAwake };
});

let services;
let roll;

beforeEach(async () => {
  services = await createTestServices();
  roll = await connectAndSync(services);
  services.camera.controls.configure({ holdAtFraction: 0.5 });
});

function Providers({ children }) {
  return (
    <ServicesProvider services={services}>
      <PhotosProvider>
        <ImportsProvider>{children}</ImportsProvider>
      </PhotosProvider>
    </ServicesProvider>
  );
}

async function expectAwakeDuringImport({ enqueuePhotos }) {
  enqueuePhotos([roll[0]]);
  await waitFor(() => expect(mockIsAwake).toBe(true));
  services.camera.controls.configure({ holdAtFraction: null });
  await waitFor(() => expect(mockIsAwake).toBe(false));
}

test('the screen stays awake only while the queue runs', async () => {
  const { result } = renderHook(useImports, { wrapper: Providers });

  await expectAwakeDuringImport(result.current);
});

test("an import does not re-render another photo's views", async () => {
  const { result } = renderHook(
    () => ({ actions: useImports(), photo: usePhoto(roll[1].id), job: useImportJob(roll[1].id) }),
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current.photo).toBeDefined());
  const lastResult = result.current;

  await expectAwakeDuringImport(lastResult.actions);

  expect(result.current).toBe(lastResult);
});
