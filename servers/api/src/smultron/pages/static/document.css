header,
main {
  max-width: 680px;
  margin: 0 auto;
  padding: 20px 16px;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.25rem;
}

header img {
  width: 32px;
  height: 32px;
}

.highlights,
address {
  margin: 12px 0;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  font-style: normal;
}

.highlights {
  display: grid;
  gap: 12px;
  margin-top: 20px;
  list-style: none;
}

.highlights li {
  position: relative;
  padding-left: 28px;
}

.highlights li::before {
  content: '';
  position: absolute;
  top: 0.3em;
  left: 4px;
  width: 6px;
  height: 12px;
  border: solid var(--success);
  border-width: 0 2.5px 2.5px 0;
  transform: rotate(45deg);
}
