import { BRAND } from "@kvarter/core/colors";

const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" rx="24" fill="${BRAND.fill}"/><circle cx="50" cy="50" r="29" fill="none" stroke="#fff" stroke-width="6"/><path d="M51 49V31a18 18 0 0 1 18 18z" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round"/></svg>`;

export const MARK_URL = `data:image/svg+xml,${encodeURIComponent(MARK)}`;
