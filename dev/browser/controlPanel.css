body {
  background: #000;
  color-scheme: dark;
}

#control-panel {
  display: none;
  flex-direction: column;
  gap: 6px;
  width: 290px;
  max-height: 100%;
  overflow-y: auto;
  color: #a3a3ab;
  font: 13px system-ui;

  h2 {
    margin: 16px 0 2px;
    color: #f5f5f7;
    font-size: 14px;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  button,
  select {
    min-width: 190px;
    padding: 7px 10px;
    border: 0;
    border-radius: 8px;
    background: #232328;
    font: inherit;
    text-align: start;
    cursor: pointer;

    &:active {
      background: #35353c;
    }
  }
}

@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
  }

  body #root {
    flex: none;
    width: 390px;
    max-height: 844px;
    overflow: hidden;
    border-radius: 24px;
    outline: 1px solid #35353c;
  }

  #control-panel {
    display: flex;
  }
}
