// Read twice: by app.config.ts for the native projects, and by Metro for the bundle.
const edition = process.env.KVARTER_EDITION || "release";
const serverUrl = (process.env.KVARTER_SERVER_URL ?? "").trim().replace(/\/+$/, "");
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

function requireServerUrl() {
  const schemes = edition === "release" ? ["https"] : ["http", "https"];
  const address = serverUrl.toLowerCase();
  if (URL.canParse(address) && schemes.some((scheme) => address.startsWith(`${scheme}://`))) return;
  throw new Error(
    `Set KVARTER_SERVER_URL to the ${schemes.join(" or ")} address of the Kvarter server. ` +
      "Put it in mobile/.env, where Xcode and Android Studio find it too.",
  );
}

module.exports = {
  edition,
  serverUrl,
  androidGoogleMapsApiKey,
  iosGoogleMapsApiKey,
  requireServerUrl,
};
