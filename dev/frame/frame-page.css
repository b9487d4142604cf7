.frame-page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 64px;
  height: 100vh;
  background: radial-gradient(60% 70% at 30% 20%, #35205e, transparent),
    radial-gradient(50% 60% at 75% 100%, #4a1730, transparent), #131019;
  color: white;
  font: 400 15px Figtree, sans-serif;

  .phone {
    padding: 11px;
    border-radius: 58px;
    background: black;
    box-shadow: 0 0 0 2px #575066, 0 30px 80px #0009;
  }

  iframe {
    display: block;
    width: 390px;
    height: clamp(568px, 100vh - 54px, 844px);
    border: 0;
    border-radius: 47px;
  }

  aside {
    width: 310px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
    color-scheme: dark;
  }

  header,
  footer {
    display: flex;
    align-items: center;
    gap: 12px;
  }

  h1 {
    margin: 0;
    font: 800 22px 'Bricolage Grotesque';
  }

  p {
    margin: 2px 0 0;
    color: #b4aec2;
    font-size: 13px;
  }

  h2 {
    margin: 20px 16px 8px;
    color: #b4aec2;
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  .switch-list {
    border-radius: 16px;
    background: #ffffff12;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 44px;
    padding: 0 12px 0 16px;
    cursor: pointer;
  }

  label + label {
    border-top: 1px solid #ffffff12;
  }

  select,
  button {
    border: 0;
    background: #363042;
    color: inherit;
    font: 600 14px Figtree;
    cursor: pointer;
  }

  select {
    width: 128px;
    padding: 6px;
    border-radius: 10px;
  }

  button {
    flex: 1;
    height: 44px;
    margin-top: 20px;
    border-radius: 22px;
  }

  button:hover {
    background: #453e55;
  }

  input {
    width: 42px;
    height: 24px;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, white 9px, transparent 10px) left / 24px
      no-repeat #575066;
    transition: background 0.15s;
    cursor: pointer;
  }

  input:checked {
    background-color: #e0245e;
    background-position: right;
  }
}
