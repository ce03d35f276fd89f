/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

// The package ships an empty declaration file for this module.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Config;
  export default preset;
}
