.phone {
  position: relative;
  margin-top: 18px;
  padding: 8px;
  border-radius: 44px;
  background: #221a18;
  box-shadow: 0 12px 32px #2b211e40;

  > h2 {
    position: absolute;
    inset: -26px 0 auto;
    text-align: center;
  }
}

.screen {
  position: relative;
  overflow: hidden;
  container-type: size;
  border-radius: 36px;
  background: #221a18;
  color: var(--text);
  font-size: 14px;

  > * {
    position: absolute;
    inset: 0;
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

/* The heights match the safe-area insets in phone/phone.css. */
.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 28px;
  color: white;
  font-family: OpenSans-SemiBold;
  pointer-events: none;

  i {
    margin-left: 3px;
    font: 1.15em MaterialDesignIcons;
  }

  .bluetooth::before {
    content: '\f00af';
  }

  .wifi::before {
    content: '\f0928';
  }

  .airplane::before {
    content: '\f001d';
  }

  .battery::before {
    content: '\f0079';
  }
}

.screen .home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #8c807bb0;
  pointer-events: none;
}

@container (max-height: 700px) {
  .status-bar {
    height: 20px;
    font-size: 11px;
  }

  .home-indicator {
    display: none;
  }
}

.home-screen {
  display: grid;
  place-items: center;
  background: linear-gradient(#2d4a86, #b884a6 70%, #ffc78e);

  button {
    padding: 14px 20px;
    border-radius: 16px;
  }
}

.system-dialog {
  display: flex;
  flex-direction: column;
  justify-content: end;
  padding-top: 60px;
  background: #0009;

  [role='dialog'] {
    display: flex;
    flex-direction: column;
    gap: 10px;
    padding: 20px 16px 34px;
    overflow: auto;
    border-radius: 24px 24px 0 0;
    background: var(--surface);

    > button {
      padding: 12px;
    }
  }

  .output img {
    height: 140px;
  }
}

.scenes {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 2px;

  button {
    padding: 3px;
  }

  img {
    display: block;
    width: 100%;
    border-radius: 6px;
  }
}
