/* Page structure */
main.container-xl {
  padding-block: 28px 48px;
}
.top-bar {
  border-bottom: 1px solid var(--border);
  background: var(--panel);
}
.top-bar-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 40px;
}
.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 64px;
  color: var(--text);
  font-size: 22px;
  text-decoration: none;
}
.brand small {
  color: var(--text-secondary);
  font:
    13px Inter,
    sans-serif;
}
.account {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-left: auto;
}
.page-heading {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-bottom: 20px;
}
.page-heading > form,
.page-heading > .btn {
  margin-left: auto;
}
.page-heading p {
  margin: 4px 0 0;
  color: var(--text-secondary);
  font-size: 13px;
}
.back-link {
  display: inline-block;
  margin-bottom: 12px;
  font-weight: 600;
}
.panel {
  margin-bottom: 16px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--panel);
}
.panel > h2 + p {
  margin-top: -12px;
  color: var(--text-secondary);
}
.panel-flush {
  padding: 0;
  overflow-x: auto;
}
.panel-flush > h2 {
  padding: 24px 24px 0;
}
.panel-flush > p {
  padding-inline: 24px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  column-gap: 16px;
}
.columns-with-sidebar {
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
}
.action-bar {
  position: sticky;
  bottom: 16px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 12px 12px 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: color-mix(in srgb, var(--panel) 88%, transparent);
  box-shadow: 0 8px 28px rgb(0 0 0 / 12%);
  backdrop-filter: blur(16px);
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

/* Navigation */
.tabs {
  display: flex;
  align-self: stretch;
  gap: 28px;
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: 44px;
  border-block: 3px solid transparent;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
}
.tabs a:hover,
.tabs a[aria-current] {
  color: var(--primary);
}
.tabs a[aria-current] {
  border-bottom-color: var(--primary);
}
.page-tabs {
  margin: -8px 0 20px;
  border-bottom: 1px solid var(--border);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}
.chips a {
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--panel);
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}
.chips a:hover {
  border-color: var(--primary);
}
.chips a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.chips span {
  margin-left: 4px;
  font-weight: 400;
}
.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

@media (max-width: 860px) {
  .page-heading > .thumbnail {
    display: none;
  }
  h1 {
    font-size: 24px;
  }
  .panel:not(.panel-flush) {
    padding: 16px;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .top-bar .tabs {
    order: 1;
    width: 100%;
  }
  .top-bar-content {
    column-gap: 8px;
  }
}
