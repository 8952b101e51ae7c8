import { LOCAL_MODULES, runAutolinking } from './project';

const COMMUNITY_LIBRARIES = [
  '@react-native-community/netinfo',
  '@react-native-community/slider',
  'react-native-tcp-socket',
];

test('iOS links the class of each local module', async () => {
  const { modules } = await runAutolinking('resolve', 'apple');

  const classNames = modules.flatMap((linked) => linked.modules).map((entry) => entry.class);
  const expectedNames = LOCAL_MODULES.flatMap(({ config }) => config.apple.modules);
  expect(classNames).toEqual(expect.arrayContaining(expectedNames));
});

test('Android links the class of each local module', async () => {
  const { modules } = await runAutolinking('resolve', 'android');

  const classNames = modules
    .flatMap(({ projects = [] }) => projects)
    .flatMap((project) => project.modules.map(({ classifier }) => classifier));
  const expectedNames = LOCAL_MODULES.flatMap(({ config }) => config.android.modules);
  expect(classNames).toEqual(expect.arrayContaining(expectedNames));
});

test.each(['ios', 'android'])(
  '%s links the libraries that are not Expo modules',
  async (platform) => {
    const { dependencies } = await runAutolinking('react-native-config', platform);

    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(COMMUNITY_LIBRARIES));
  },
);
