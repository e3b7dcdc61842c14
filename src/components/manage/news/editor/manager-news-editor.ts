// An `import()` target, so that ProseMirror is not downloaded before an alert can be sent. The editor must import
// nothing from the manager chunk: the bundler would move it to a common chunk, which residents download.
export { default as RichTextEditor } from './rich-text-editor';
