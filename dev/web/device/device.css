.date-time-picker {
  position: relative;
  border-radius: 8px;
}
.date-time-picker:focus-within {
  outline: 1px solid var(--color-primary);
  outline-offset: -1px;
}
.date-time-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.system-sheet {
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 20px;
  border-radius: 16px 16px 0 0;
  color-scheme: light dark;
  font:
    15px/1.45 Inter_400Regular,
    sans-serif;
}
.system-sheet::backdrop {
  background: #0006;
}
.system-sheet h2,
.system-sheet button {
  font-family: Inter_600SemiBold, sans-serif;
  text-align: center;
}
.system-sheet p {
  margin: 16px 0;
  padding: 12px;
  border-radius: 8px;
  background: #8882;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-sheet form {
  display: flex;
  gap: 8px;
}
.system-sheet button {
  flex: 1;
  min-height: 48px;
  border: 1px solid #8888;
  border-radius: 8px;
}
