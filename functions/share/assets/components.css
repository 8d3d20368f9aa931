.hero {
  margin: 0 -16px;
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
  mask-image: linear-gradient(black 55%, transparent);
}

.hero-content {
  position: relative;
  display: grid;
  justify-items: start;
  gap: 8px;
  padding: 0 16px;
}

.cover + .hero-content {
  margin-top: -64px;
}

.hero-content > h1:first-child {
  margin-top: 32px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 12px;
  border-radius: 16px;
  background: var(--surface);
}

.row,
.user-link {
  display: flex;
  align-items: center;
  gap: 12px;
}

.user-link::after {
  content: "›";
  margin: 0 4px 0 auto;
  color: var(--text-secondary);
  font-size: 1.75rem;
}

.button {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 52px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--background);
  font-weight: 600;
}

.badge,
.overline {
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.badge {
  padding: 3px 8px;
  border-radius: 6px;
  background: var(--tint, var(--accent));
  color: var(--background);
}

.button.secondary,
.badge.neutral {
  background: var(--surface-raised);
  color: var(--text-primary);
}

.notice {
  padding: 10px 14px;
  border-left: 4px solid var(--tint, var(--accent));
  border-radius: 16px;
  background: var(--surface-raised);
}

.moto {
  --tint: var(--moto);
}
.mixed {
  --tint: var(--mixed);
}
.ongoing {
  --tint: var(--success);
}
.cancelled {
  --tint: var(--danger);
}
.ended {
  --tint: var(--text-secondary);
}

.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 10px;
  background: var(--surface-raised);
  color: var(--accent);
  font: 700 22px var(--condensed);
}

.department {
  background: var(--plate-blue);
  color: var(--text-primary);
}

.avatar {
  border-radius: 50%;
  object-fit: cover;
}

.hero .avatar {
  width: 104px;
  height: 104px;
  margin-top: -40px;
  border: 3px solid var(--accent);
  font-size: 48px;
}

.certified {
  display: inline-grid;
  place-items: center;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--background);
  font: 700 12px/1 system-ui;
  vertical-align: middle;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 8px;
  color: var(--accent);
  font-size: 0.8125rem;
  text-align: center;
  list-style: none;
}

.figures b {
  color: var(--text-primary);
  font: 700 1.6rem var(--condensed);
}
