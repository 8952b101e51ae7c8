import path from 'node:path';
import { parseArgs } from 'node:util';

import { ANIMATION_CHOICES, DEFAULT_MOTION, hasMotion } from '../../modules/light-field/animation';

const FORMATS_BY_EXTENSION = { '.jpg': 'photo', '.jpeg': 'photo', '.gif': 'gif', '.mp4': 'video' };

/** The least value of each edit option; the greatest is 1. */
const EDIT_MINIMUMS = { focus: 0, aperture: 0, brightness: -1, contrast: -1, saturation: -1 };

const ANIMATION_KEYS_BY_FLAG = {
  'focus-mode': 'focusMode',
  path: 'path',
  strength: 'strength',
  orientation: 'orientation',
  duration: 'durationS',
};

const FLAGS = Object.keys({ ...EDIT_MINIMUMS, ...ANIMATION_KEYS_BY_FLAG });
const USAGE = `Usage: npm run render -- INPUT OUTPUT [--tap X,Y] ${FLAGS.map((flag) => `[--${flag} VALUE]`).join(' ')}`;

/** parseArgs takes `-1` for an option unless it is written as `--saturation=-1`. */
function joinNegativeValues(args) {
  const isNegativeValue = (index) =>
    /^-[\d.]/.test(args[index]) && /^--[^=]+$/.test(args[index - 1]);
  return args.flatMap((arg, index) => {
    if (isNegativeValue(index)) return [];
    return isNegativeValue(index + 1) ? `${arg}=${args[index + 1]}` : arg;
  });
}

function parseNumber(flag, text, minimum) {
  const value = text.trim() === '' ? NaN : Number(text);
  if (!(value >= minimum && value <= 1)) {
    throw new Error(`--${flag} takes numbers from ${minimum} to 1; received "${text}"`);
  }
  return value;
}

function parseTap(text) {
  const coordinates = text.split(',');
  if (coordinates.length !== 2) throw new Error(`--tap takes X,Y; received "${text}"`);
  const [x, y] = coordinates.map((coordinate) => parseNumber('tap', coordinate, 0));
  return { x, y };
}

function parseChoice(flag, text) {
  const choices = ANIMATION_CHOICES[ANIMATION_KEYS_BY_FLAG[flag]];
  const choice = choices.find((candidate) => String(candidate) === text);
  if (!choice) throw new Error(`--${flag} takes one of ${choices.join(', ')}; received "${text}"`);
  return choice;
}

function assertCompatible({ format, taps, edit, options }) {
  if (format === 'photo' && Object.keys(options).length > 0) {
    throw new Error('Animation options need an OUTPUT that ends in .gif or .mp4');
  }
  if (!hasMotion({ ...DEFAULT_MOTION, ...options })) {
    throw new Error('--path none with --focus-mode fixed has no motion');
  }
  if (taps.length > 0 && 'focus' in edit) throw new Error('--tap and --focus exclude each other');
  const isRack = options.focusMode === 'rack';
  if (isRack ? taps.length !== 2 : taps.length > 1) {
    throw new Error(
      `--focus-mode rack takes two --tap options, and any other mode at most one; received ${taps.length}`,
    );
  }
}

/** Returns `{ inputPath, outputPath, format, taps, edit, options }`, with only the given values. */
export function parseCommandLine(args, workingDirectory) {
  const { values, positionals } = parseArgs({
    args: joinNegativeValues(args),
    allowPositionals: true,
    options: {
      tap: { type: 'string', multiple: true, default: [] },
      ...Object.fromEntries(FLAGS.map((flag) => [flag, { type: 'string' }])),
    },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const [inputPath, outputPath] = positionals.map((item) => path.resolve(workingDirectory, item));
  const format = FORMATS_BY_EXTENSION[path.extname(outputPath).toLowerCase()];
  if (!format) throw new Error(`OUTPUT must end in .jpg, .gif or .mp4; received ${outputPath}`);

  const { tap, ...settings } = values;
  const request = { inputPath, outputPath, format, taps: tap.map(parseTap), edit: {}, options: {} };
  for (const [flag, text] of Object.entries(settings)) {
    if (flag in EDIT_MINIMUMS) request.edit[flag] = parseNumber(flag, text, EDIT_MINIMUMS[flag]);
    else request.options[ANIMATION_KEYS_BY_FLAG[flag]] = parseChoice(flag, text);
  }
  assertCompatible(request);
  return request;
}
