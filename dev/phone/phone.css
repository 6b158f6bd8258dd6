@import '../fonts.css';

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone draws no scrollbar track, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a phone. Without one, a list measures every row as empty. */
#root div[style*='display: none'] {
  display: flex !important;

  &,
  * {
    visibility: hidden !important;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;

  @media (max-height: 700px) {
    padding: 20px 0 0 !important;
  }
}

.scanner {
  display: grid;
  gap: 6px;
  color: white;
  font: 11px OpenSans-SemiBold;
  text-align: center;

  button {
    padding: 7px 10px;
    border: 0;
    border-radius: 14px;
    background: #554b47;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  p {
    margin: 0;
  }
}
