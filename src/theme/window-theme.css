/* Text fields draw their own focus border. */
:focus-visible:where(:not(input, textarea, [tabindex='-1'])) {
  outline: 2px solid rgb(var(--color-primary));
  outline-offset: -2px;
  /* The inner ring keeps the outline visible on a control filled with the primary colour. */
  box-shadow: inset 0 0 0 4px rgb(var(--color-page));
}

:where(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}
