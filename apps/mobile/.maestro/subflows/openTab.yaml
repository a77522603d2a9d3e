# Opens the tab named TAB. On iOS, its label continues with ", tab, 2 of 3".
appId: app.smultron
---
- tapOn: ${TAB}(, tab.*)?
