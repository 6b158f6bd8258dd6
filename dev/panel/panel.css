@import '../fonts.css';

:root {
  --primary: light-dark(#c2452a, #ff9a7d);
  --surface: light-dark(#fff, #2c2422);
  --control: light-dark(#f4ede7, #40352f);
  --text: light-dark(#2b211e, #f6eeea);
  --secondary-text: light-dark(#73655f, #b5a59e);
}

body {
  margin: 0;
  background: #e9e1d9;
  color: var(--text);
  font: 12px/1.5 OpenSans-Regular;
  accent-color: var(--primary);
}

main {
  display: flex;
  align-items: start;
  justify-content: safe center;
  gap: 16px;
  padding: 16px;
}

aside {
  display: grid;
  flex: 0 0 384px;
  gap: 10px;
}

h1,
h2 {
  margin: 0;
  font: 16px Fraunces-SemiBold;
}

h1 {
  color: var(--primary);
  font-size: 20px;
}

b {
  display: block;
  font: 1em/1.5 OpenSans-SemiBold;
}

a {
  color: var(--primary);
}

code {
  user-select: all;
}

button {
  padding: 7px 8px;
  border: 0;
  border-radius: 9px;
  background: var(--control);
  color: var(--text);
  font: 1em OpenSans-SemiBold;
  cursor: pointer;

  &:hover {
    filter: brightness(0.95);
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }

  &.primary,
  &[aria-pressed='true'] {
    background: var(--primary);
    color: var(--surface);
  }
}

summary {
  color: var(--secondary-text);
  cursor: pointer;

  [open] > & ~ * {
    margin-top: 8px;
  }
}

.card {
  position: relative;
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 16px;
  background: var(--surface);

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
  }

  progress {
    position: absolute;
    inset: auto 14px 2px;
    width: auto;
    height: 10px;
  }
}

.hint {
  margin: 0;
  color: var(--secondary-text);

  b {
    display: inline;
    color: var(--text);
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 4px;
  margin: 0;
  padding: 0;
  border: 0;

  > span {
    flex: 0 0 62px;
    color: var(--secondary-text);
    text-transform: capitalize;
  }

  > h2 {
    flex: 1;
  }

  > span ~ button {
    flex: auto;
  }
}

.choice {
  display: flex;
  flex: 1;
  border-radius: 9px;
  background: var(--control);

  button {
    flex: auto;
  }
}

.switches {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 10px;

  label {
    display: flex;
    align-items: center;
    gap: 4px;
  }

  input {
    margin: 0;
  }

  details & label {
    width: 46%;
  }
}

.tray {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 6px;
  border-radius: 12px;
  background: #fbe6df;
  list-style: none;

  &:empty::before {
    content: 'No notifications';
    color: var(--secondary-text);
    text-align: center;
  }

  li {
    display: grid;
    gap: 4px;
  }

  button {
    background: var(--surface);
  }

  .notification {
    font-family: OpenSans-Regular;
    text-align: left;
  }
}

.output {
  display: flex;
  align-items: center;
  gap: 10px;
  overflow-wrap: anywhere;

  img {
    height: 56px;
    border-radius: 6px;
  }

  p {
    margin: 0;
  }
}
