@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's default styles, for the plain elements that the web renders in components/ui. */
@layer components {
  .base-box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  .base-pressable {
    touch-action: manipulation;
  }

  .base-pressable:disabled {
    pointer-events: none;
  }

  .base-text {
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
}
