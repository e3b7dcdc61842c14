@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's default styles, for the plain elements that the web renders in components/ui. */
@layer components {
  .dom-box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  .dom-pressable {
    touch-action: manipulation;
  }

  .dom-pressable:disabled {
    pointer-events: none;
  }

  svg {
    flex-shrink: 0;
  }

  .dom-icon {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  /* Hiding implies this containment, and a change of containment would restyle the content. */
  .dom-panel {
    contain: layout style;
  }

  .dom-panel-hidden {
    display: none;
  }

  /* Unlike `display`, this keeps the styles and layout of the hidden content. */
  @supports (content-visibility: hidden) {
    .dom-panel-hidden {
      display: block;
      content-visibility: hidden;
    }
  }

  .dom-text {
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
}
