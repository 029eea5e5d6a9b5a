// The command as a child of kvarter.js. SIGKILL cannot be passed on to it, but the channel between
// the two closes however the parent ends.
const follow = () => process.kill(process.pid, "SIGKILL");
if (!process.connected) follow();
process.on("disconnect", follow).channel.unref();

await import("./kvarter.js");
