/* The layout that Leaflet needs. Its own style sheet names image files, which Metro cannot bundle. */
.harbor-map {
  position: absolute;
  inset: 0;
  z-index: 0;
}
.leaflet-container {
  height: 100%;
  overflow: hidden;
  user-select: none;
}
.leaflet-touch-drag {
  touch-action: none;
}
.leaflet-grab {
  cursor: grab;
}
.leaflet-pane,
.leaflet-pane > * {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
  pointer-events: none;
}
.leaflet-pane .leaflet-interactive {
  cursor: pointer;
  pointer-events: auto;
}

.harbor-label {
  display: flex;
  justify-content: center;
  color: var(--color-label);
  font:
    11px Inter_600SemiBold,
    sans-serif;
  white-space: nowrap;
}
.harbor-pin svg {
  filter: drop-shadow(0 1px 2px #0006);
}
