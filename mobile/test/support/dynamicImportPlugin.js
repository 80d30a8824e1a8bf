/** A Babel plugin. Metro compiles `import()`, but Jest's CommonJS runtime cannot run it. */
module.exports = function dynamicImportPlugin({ template }) {
  const buildRequire = template.expression('Promise.resolve().then(() => require(SOURCE))');
  return {
    visitor: {
      Import({ parentPath }) {
        parentPath.replaceWith(buildRequire({ SOURCE: parentPath.node.arguments[0] }));
      },
    },
  };
};
