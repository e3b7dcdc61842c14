import { exportApp } from './export-app';

exportApp(['--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/native']);
