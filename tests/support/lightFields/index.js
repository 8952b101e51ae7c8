export * from './generateLightField';
export * from './patterns';
