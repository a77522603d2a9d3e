/* Places */
.search-bar {
  --tblr-bg-forms: var(--panel);
  display: grid;
  grid-template-columns: 1fr 190px 190px auto;
  gap: 8px;
  margin-bottom: 12px;
}
.place-link,
.place-link:hover {
  display: flex;
  align-items: center;
  gap: 14px;
  color: var(--text);
  text-decoration: none;
}
.place-link strong {
  font-size: 17px;
}
.place-link:hover strong {
  color: var(--primary);
}
.place-link small {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 12px;
  background: var(--border);
  color: var(--text-secondary);
  object-fit: cover;
}
.category {
  white-space: nowrap;
}
.category::before {
  content: '';
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--category, var(--other));
}
.category-farm_shop {
  --category: var(--farm-shop);
}
.category-second_hand {
  --category: var(--second-hand);
}
.category-fika {
  --category: var(--fika);
}
.category-nature_reserve {
  --category: var(--nature-reserve);
}
.category-village {
  --category: var(--village);
}

/* Photos */
.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 24px 16px;
}
.photo-card {
  position: relative;
}
.photo-card img,
.photo-pending,
.library-grid img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 14px;
  background: var(--fill);
  object-fit: cover;
}
.photo-card .form-label {
  margin-top: 10px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.photo-labels {
  position: absolute;
  top: 8px;
  left: 8px;
}
.photo-controls {
  display: flex;
  gap: 8px;
  margin-bottom: 8px;
}
.photo-pending {
  display: grid;
  place-content: center;
  place-items: center;
  gap: 12px;
  padding: 16px;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
  text-align: center;
}
summary h2 {
  display: inline;
  margin-left: 4px;
}
.library-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  align-items: start;
  gap: 16px;
  margin-top: 20px;
}
.library-grid button {
  padding: 0;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font-size: 13px;
  text-align: left;
}
.library-grid button:hover img {
  outline: 3px solid var(--primary);
}

/* Reviews and imports */
.review {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 16px;
}
.review h2 {
  margin-bottom: 4px;
}
.review h2 a {
  color: var(--text);
}
.review-text {
  max-width: 72ch;
  white-space: pre-line;
}
.totals {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  column-gap: 16px;
  color: var(--text-secondary);
}
.totals strong {
  display: block;
  color: var(--text);
  font-size: 32px;
  line-height: 1.1;
}
.report-table td {
  max-width: 60ch;
}

@media (max-width: 860px) {
  .search-bar {
    grid-template-columns: 1fr 1fr;
  }
  .search-bar input,
  .search-bar button {
    grid-column: span 2;
  }
  .review {
    grid-template-columns: minmax(0, 1fr);
  }
  .totals {
    column-gap: 8px;
  }
}
