body {
  background: #e6eaf0;
  color: #1a1a2e;
  font-size: 14px;
}

.preview-page {
  display: flex;
  justify-content: center;
  gap: 40px;
  box-sizing: border-box;
  height: 100%;
  padding: 16px 24px;
}

.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #14141f;
  border-radius: 52px;
  background: white;
  box-shadow: 0 16px 48px rgb(26 26 46 / 25%);
}

@media (max-height: 752px) {
  .phone {
    border-radius: 30px;
  }
}

.phone.small {
  width: 360px;
  height: min(640px, 100% - 20px);
  border-radius: 30px;
}

aside {
  flex: 0 1 640px;
  overflow-y: auto;
}

h1 {
  margin: 16px 0 0;
  font: 22px Pretendard-ExtraBold;
}

h2 {
  margin: 0 0 8px;
  font: 15px Pretendard-Bold;
}

p {
  margin: 4px 0 0;
  color: #4b5565;
}

p[role='alert'] {
  color: #b93c00;
}

time {
  font: 22px Pretendard-Bold;
}

pre {
  margin: 12px;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  gap: 12px;
  margin-top: 16px;
}

section {
  padding: 16px;
  border-radius: 16px;
  background: white;
}

section.wide {
  grid-column: 1 / -1;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: 34px;
  cursor: pointer;
}

label input {
  width: 18px;
  height: 18px;
  accent-color: #1a1a2e;
}

button,
summary {
  box-sizing: border-box;
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: #f2f3f7;
  color: inherit;
  font: 14px Pretendard-SemiBold;
  cursor: pointer;
}

:is(button, summary):hover {
  background: #e5e7eb;
}

button:disabled {
  opacity: 0.5;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 10px;
}

.list {
  max-height: 190px;
  overflow-y: auto;
}

.row {
  display: grid;
  gap: 2px;
  width: 100%;
  margin-bottom: 6px;
  text-align: left;
}

.row strong {
  font-weight: normal;
}

.row span {
  color: #4b5565;
  font: 13px Pretendard-Medium;
}
