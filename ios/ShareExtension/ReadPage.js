// Safari runs this in the shared page, so that the import needs no network and
// sees the page as the user does. It looks this global up by name.
var ExtensionPreprocessingJS = {
  run: function (extension) {
    extension.completionFunction({
      url: document.URL,
      html: document.documentElement.outerHTML,
    })
  },
}
