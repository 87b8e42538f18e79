/* Imitates the parts of a phone that the operating system draws. */
.system-dialog,
.system-banner {
  color-scheme: light dark;
  box-sizing: border-box;
  border: 0;
  background: light-dark(#ffffff, #2a2d35);
  color: light-dark(#0f172a, #f1f5f9);
  font:
    15px/21px Inter_400Regular,
    system-ui;
  box-shadow: 0 12px 40px rgb(0 0 0 / 28%);
}

.system-dialog {
  width: min(100% - 24px, 420px);
  max-height: 92%;
  margin: auto auto 12px;
  padding: 20px;
  border-radius: 24px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog form {
  display: grid;
  gap: 12px;
}

.system-dialog h2,
.system-dialog button,
.system-banner strong {
  margin: 0;
  font:
    16px/22px Inter_600SemiBold,
    system-ui;
}

.system-dialog p {
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.system-dialog img {
  justify-self: center;
  max-width: 100%;
  max-height: 52vh;
  border-radius: 12px;
}

.system-dialog button {
  min-height: 48px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#eceef2, #3a3f4b);
  color: inherit;
}

.system-banner {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 10000;
  display: grid;
  max-width: 420px;
  width: calc(100% - 16px);
  margin: 0 auto;
  padding: 12px 16px;
  border-radius: 20px;
  text-align: start;
}
