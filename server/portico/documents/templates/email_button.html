<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
  <tr>
    <td
      align="center"
      style="
        border-radius: 14px;
        background-color: #6450dc;
        mso-padding-alt: 14px;
      "
    >
      <a
        href="$url"
        style="
          display: block;
          padding: 14px;
          font-family: $font_family;
          font-size: 16px;
          line-height: 24px;
          font-weight: 700;
          color: #ffffff;
          text-decoration: none;
        "
        >$title</a
      >
    </td>
  </tr>
  <tr>
    <td
      class="muted"
      align="center"
      style="
        padding: 8px 0 12px;
        font-family: $font_family;
        font-size: 13px;
        line-height: 20px;
        color: #5b6880;
      "
    >
      Opens the app on your phone.
    </td>
  </tr>
</table>
