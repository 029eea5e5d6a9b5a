// dependency-cruiser reads a tsconfig's `paths` from the working folder, where "@/" leads nowhere.
module.exports = { resolve: { alias: { "@": `${__dirname}/${process.env.WORKSPACE}/src` } } };
