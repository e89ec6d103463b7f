.workbench {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: safe center;
  padding: 24px;
  overflow: auto;
  background: #d9dce3;
  color: #14161b;
  font: 14px/20px Inter-Regular;
}

.workbench-device {
  display: flex;
  gap: 20px;
}

.workbench-device iframe {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: 100%;
  border-radius: 44px;
  box-shadow: 0 12px 40px #14161b33;
}

.workbench-sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 16px;
  width: 260px;
}

.workbench-panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 18px;
  border-radius: 20px;
  background: white;
}

.workbench-panel h2 {
  font: 17px Inter-SemiBold;
}

.workbench-panel label {
  display: flex;
  flex-direction: column;
  gap: 4px;
  color: #5a5f6d;
}

.workbench-panel label:has([type='checkbox']) {
  flex-direction: row;
  align-items: center;
  gap: 8px;
  color: inherit;
}

.workbench-panel :is(select, [type='text'], button) {
  padding: 8px 10px;
  border-radius: 10px;
  background: #f3f4f7;
  color: #14161b;
}

.workbench-panel button {
  background: #e8f1ff;
  color: #0a55c4;
  font-family: Inter-SemiBold;
}

.workbench-panel code {
  font-family: JetBrainsMono-Bold;
  overflow-wrap: anywhere;
}
