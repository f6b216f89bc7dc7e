const icons = require('@mdi/js');

// Metro drops no unused exports, and @mdi/js holds 7,000 icons (2.7 MB). This Babel plugin turns
// each imported name into a constant, so that only the icons in use are shipped.
module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        if (!icons[imported.name]) throw path.buildCodeFrameError(`No icon ${imported.name}`);
        return template.statement
          .ast`const ${local} = ${types.stringLiteral(icons[imported.name])};`;
      });
      path.replaceWithMultiple(constants);
    },
  },
});
