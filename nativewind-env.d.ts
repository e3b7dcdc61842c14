/// <reference types="nativewind/types" />

// The package ships an empty declaration for its preset.
declare module 'nativewind/preset' {
  const preset: Partial<import('tailwindcss').Config>;
  export default preset;
}
