import { parseCommandLine } from '../../../scripts/renderCommand/parseCommandLine';

const parseText = (text) => parseCommandLine(text.split(' '), '/photos');

test('resolves paths against the working directory', () => {
  expect(parseText('in.lfr /exports/out.jpg')).toMatchObject({
    inputPath: '/photos/in.lfr',
    outputPath: '/exports/out.jpg',
  });
});

test.each([
  ['out.JPG', 'photo'],
  ['out.Gif', 'gif'],
  ['out.mp4', 'video'],
])('selects the format of %s by its extension', (outputName, format) => {
  expect(parseText(`in.lfr ${outputName}`).format).toBe(format);
});

test('accepts negative values with and without an equals sign', () => {
  const { edit } = parseText('in.lfr out.jpg --saturation -1 --contrast=-0.5 --brightness -.25');

  expect(edit).toEqual({ saturation: -1, contrast: -0.5, brightness: -0.25 });
});

test('maps animation flags to the options of the app', () => {
  const request = parseText('in.lfr out.mp4 --focus-mode rack --tap 0,0.5 --tap 1,1 --duration 2');

  expect(request).toMatchObject({
    options: { focusMode: 'rack', durationS: 2 },
    taps: [
      { x: 0, y: 0.5 },
      { x: 1, y: 1 },
    ],
  });
});

test.each([
  ['in.lfr', 'Usage'],
  ['in.lfr out.png', 'OUTPUT must end in'],
  ['in.lfr out.jpg --sharpness 1', '--sharpness'],
  ['in.lfr out.jpg --focus 1.5', '--focus takes numbers from 0 to 1'],
  ['in.lfr out.jpg --aperture -0.1', '--aperture takes numbers from 0 to 1'],
  ['in.lfr out.jpg --contrast high', '--contrast takes numbers from -1 to 1'],
  ['in.lfr out.jpg --tap 0.5', '--tap takes X,Y'],
  ['in.lfr out.jpg --tap 0.5,', '--tap takes numbers'],
  ['in.lfr out.jpg --tap 0.5,0.5 --focus 0.5', 'exclude each other'],
  ['in.lfr out.jpg --path circle', 'Animation options need'],
  ['in.lfr out.gif --path none', 'has no motion'],
  ['in.lfr out.gif --duration 3', '--duration takes one of 2, 4, 6'],
  ['in.lfr out.gif --focus-mode rack --tap 0,0', 'rack takes two --tap'],
])('refuses %s', (text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});
