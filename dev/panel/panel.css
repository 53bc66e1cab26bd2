.panel {
  flex: 0 1 500px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin: 0 0 10px;
  padding: 0;
  border: 0;
}

.panel legend {
  padding: 0 0 4px;
  font-weight: 600;
}

.panel a,
.panel label {
  margin-right: 8px;
}

.panel button {
  font: inherit;
}
