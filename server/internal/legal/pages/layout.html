{{define "header" -}}
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{.}} · Vizita</title>
  <style>
    :root { --background: #F5F7FA; --card: #FFFFFF; --text: #1F2A30; --link: #006E7F; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #161C24; --card: #272D36; --text: #F3F4F6; --link: #66D9E8; }
    }
    body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
    header { background: #007B8E; color: #FFFFFF; }
    header div, main { max-width: 680px; margin: 0 auto; padding: 16px; overflow-wrap: break-word; }
    nav { display: flex; align-items: center; gap: 4px; }
    nav strong { flex: 1; font-size: 22px; }
    nav a { padding: 10px; color: inherit; }
    h1 { margin: 16px 0 8px; font-size: 26px; line-height: 1.2; }
    h2 { margin: 16px 0 0; font-size: 18px; }
    section { margin-bottom: 12px; padding: 1px 16px; border-radius: 16px; background: var(--card); }
    ul, ol { padding-left: 20px; }
    li + li { margin-top: 8px; }
    main a { color: var(--link); }
  </style>
</head>
<body>
<header>
  <div>
    <nav>
      <strong>Vizita</strong>
      <a href="?language=sq" lang="sq">Shqip</a>
      <a href="?language=en" lang="en">English</a>
    </nav>
    <h1>{{.}}</h1>
  </div>
</header>
{{- end}}
