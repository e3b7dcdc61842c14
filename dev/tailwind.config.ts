// NativeWind runs the Tailwind CLI, which reads its configuration only from the working directory.
export { default } from '../tailwind.config';
