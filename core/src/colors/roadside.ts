/** Road signs and the parking disc look the same in both themes. */
export const roadside = {
  blue: "#0B4EA2",
  red: "#C8102E",
  white: "#FFFFFF",
  black: "#111111",
  yellow: "#FACC15",
  pole: "#8A8F98",
};
